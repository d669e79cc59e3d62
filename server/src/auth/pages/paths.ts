export const SIGN_IN_PATH = '/account/sign-in';
export const SIGN_UP_PATH = '/account/sign-up';
export const FORGOT_PATH = '/account/forgot';
export const RESET_PATH = '/account/reset';
export const FONT_PATH = '/account/dm-sans.woff2';
