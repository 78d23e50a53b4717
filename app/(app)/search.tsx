export { PersonSearchScreen as default } from "@/components/insights/PersonSearchScreen";
