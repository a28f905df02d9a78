export { registerIosWidgets as registerDeviceWidgets } from "./ios/register";
