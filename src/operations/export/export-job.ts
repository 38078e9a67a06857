import type { ExportRequest } from '@/domain/export-options';
import type { TaskMonitor } from '@/domain/task-monitor';
import type { DocumentInfo, ExportSource } from '@/formats/export-source';

import type { AppContext } from '../context';

/** One export in progress. */
export interface ExportJob {
  context: AppContext;
  request: ExportRequest;
  source: ExportSource;
  info: DocumentInfo;
  directoryUri: string;
  /** The file name without its volume number and extension. */
  baseName: string;
  /** Follows the phase after the records are read, in which an archive is compressed. */
  archiveMonitor: TaskMonitor;
  maxVolumeBytes?: number;
}

export interface WrittenFiles {
  /** In `directoryUri`. */
  fileNames: string[];
  missingPhotoCount?: number;
}
