export type ImportErrorCode =
  | 'backupArchive'
  | 'encodingMismatch'
  | 'entityDeclaration'
  | 'incomingFileUnavailable'
  | 'malformedXml'
  | 'nestingTooDeep'
  | 'notKml'
  | 'truncatedXml'
  | 'unsupportedEncoding';
