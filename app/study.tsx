export { default } from "@/components/cards/StudyScreen";
