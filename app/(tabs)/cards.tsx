export { default } from "@/components/cards/CardsScreen";
