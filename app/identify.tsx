export { default } from "@/components/identify/IdentifyScreen";
