export { default } from "@/src/app/(member)/guests/RevokeSwipeable";
