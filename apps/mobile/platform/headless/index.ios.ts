export { defineRefreshTask as defineHeadlessTasks } from "./refresh-task";
