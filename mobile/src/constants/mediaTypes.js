export const MEDIA_TYPES = { jpeg: 'image/jpeg', png: 'image/png', pdf: 'application/pdf' };

export const FILE_EXTENSIONS = {
  [MEDIA_TYPES.jpeg]: 'jpg',
  [MEDIA_TYPES.png]: 'png',
  [MEDIA_TYPES.pdf]: 'pdf',
};

// Tilia only writes these.
export const CSV_MEDIA_TYPE = 'text/csv';
export const ZIP_MEDIA_TYPE = 'application/zip';
