export { default } from "@/components/compare/PickBirdScreen";
