export { default } from "@/components/guide/list/GuideScreen";
