export interface MadeFile {
  name: string;
  content: string | Uint8Array;
}

const MIME_TYPES: Record<string, string> = {
  csv: 'text/csv',
  fit: 'application/vnd.ant.fit',
  ics: 'text/calendar',
  zip: 'application/zip',
};

export const mimeTypeOf = ({ name }: MadeFile): string | undefined => MIME_TYPES[name.slice(-3)];
