export { StoredDataScreen as default } from "@/components/settings/StoredDataScreen";
