// Metro resolves device-widgets.ios.ts on iOS, so each bundle holds one widget library.
export { registerAndroidWidgets as registerDeviceWidgets } from "./android/register";
