// What the dev page's own server answers. Every other path is the API's.
export const ASSETS_PATH = '/dev-assets/';
export const CONTROLS_PATH = '/dev-controls';
export const LOCAL_PAYMENT_PATH = '/pay/local';
