export { default } from "@/components/cards/ProgressScreen";
