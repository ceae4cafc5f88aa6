export const bookmarkReasons = {};
