import type { SearchableType } from '@tracker/domain';
import Blocks from 'lucide-react-native/icons/blocks';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Tag from 'lucide-react-native/icons/tag';
import User from 'lucide-react-native/icons/user';

import type { IconSource } from '../../ui/icon.tsx';

export const SEARCH_TYPE_STYLES: { type: SearchableType; label: string; icon: IconSource }[] = [
  { type: 'issues', label: 'Issues', icon: CircleDot },
  { type: 'journal_entries', label: 'Journal', icon: NotebookPen },
  { type: 'projects', label: 'Projects', icon: FolderKanban },
  { type: 'versions', label: 'Versions', icon: Tag },
  { type: 'dependencies', label: 'Dependencies', icon: Blocks },
  { type: 'reporters', label: 'Reporters', icon: User },
];
