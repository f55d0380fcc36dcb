import { JOURNAL_CATEGORIES, type JournalCategory } from '@tracker/domain';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';

import type { IconSource } from '../../ui/icon.tsx';
import type { ColorName } from '../../ui/theme.ts';

export const CATEGORY_STYLES: Record<JournalCategory, { label: string; color: ColorName; icon: IconSource }> = {
  success: { label: 'Success', color: 'green', icon: Trophy },
  failure: { label: 'Failure', color: 'danger', icon: TriangleAlert },
  lesson: { label: 'Lesson', color: 'amber', icon: GraduationCap },
};

export const CATEGORY_OPTIONS = JOURNAL_CATEGORIES.map((value) => ({ value, ...CATEGORY_STYLES[value] }));
