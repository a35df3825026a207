export const DEFAULT_SERVER_URL: string = window.location.origin;
export const CAN_CHOOSE_SERVER: boolean = false;
