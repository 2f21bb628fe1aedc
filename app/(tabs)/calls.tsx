export { default } from "@/components/calls/CallsScreen";
