declare module 'qrcode/lib/browser' {
  export { toString } from 'qrcode';
}
