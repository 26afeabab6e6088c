import type {FileKind} from '@foyer/domain/files';
import type {LucideIcon} from 'lucide-react-native';
import FileImage from 'lucide-react-native/icons/file-image';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Presentation from 'lucide-react-native/icons/presentation';

export const FILE_ICONS: Record<FileKind, LucideIcon> = {
  pdf: FileText,
  image: FileImage,
  document: FileText,
  spreadsheet: FileSpreadsheet,
  presentation: Presentation,
};
