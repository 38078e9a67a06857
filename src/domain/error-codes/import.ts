export type ImportErrorCode =
  | 'backupArchive'
  | 'encodingMismatch'
  | 'entityDeclaration'
  | 'malformedXml'
  | 'nestingTooDeep'
  | 'notKml'
  | 'truncatedXml'
  | 'unsupportedEncoding';
