/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {formatFileSummary, getFileType} from '@foyer/domain/files';
import type {EventFile} from '@foyer/domain/model';
import {
  Download,
  FileImage,
  FileSpreadsheet,
  FileText,
  Presentation,
} from 'lucide-preact';

const FILE_ICONS = {
  pdf: FileText,
  document: FileText,
  image: FileImage,
  spreadsheet: FileSpreadsheet,
  presentation: Presentation,
};

export function FilesSection({
  files,
  pagePath,
}: {
  files: readonly EventFile[];
  pagePath: string;
}) {
  return (
    <section class="stack">
      <h2>Files</h2>
      <ul class="list">
        {files.map(file => {
          const Icon = FILE_ICONS[getFileType(file).kind];
          return (
            <li>
              <a class="row file" href={`${pagePath}/files/${file.id}`}>
                <Icon size={24} />
                <div class="grow">
                  <b>{file.name}</b>
                  <small>{formatFileSummary(file)}</small>
                </div>
                <Download size={20} />
              </a>
            </li>
          );
        })}
      </ul>
    </section>
  );
}
