export { BulkAddScreen as default } from "@/components/planning/BulkAddScreen";
