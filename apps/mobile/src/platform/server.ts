/** Empty when the build names no server, and the app then asks for one. */
export const DEFAULT_SERVER_URL: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
export const CAN_CHOOSE_SERVER: boolean = true;
