import { createLazyScreen } from "@/screens/lazy/create-lazy-screen";

export default createLazyScreen("ImportScreen");
