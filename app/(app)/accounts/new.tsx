export { AddAccountScreen as default } from "@/components/accounts/AddAccountScreen";
