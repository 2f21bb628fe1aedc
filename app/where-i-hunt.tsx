export { default } from "@/components/maps/WhereIHuntScreen";
