import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/ui/menu-sheet';
import { useDeleteProject, useToggleCvEntry } from '@/hooks/profiles/use-cv-mutations';
import type { CvEntryDetail, ManualProjectDetail } from '@/lib/api/generated/api.schemas';
import { formatDateRange } from '@/lib/format/dates';
import type { CvItem } from '@/lib/profiles/cv-items';

export function CvItemMenu({ item, onClose }: { item: CvItem; onClose: () => void }) {
  if (item.cvEntry) return <CvEntryMenu entry={item.cvEntry} onClose={onClose} />;
  return <ProjectMenu project={item} onClose={onClose} />;
}

function CvEntryMenu({ entry, onClose }: { entry: CvEntryDetail; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toggleCvEntry = useToggleCvEntry();
  const shootId = entry.can_view_shoot ? entry.shoot_id : null;
  return (
    <MenuSheet
      title={entry.title}
      subtitle={formatDateRange(entry.start_date, entry.end_date, 'long')}
      onClose={onClose}
      items={[
        shootId !== null && {
          icon: 'videocam-outline',
          label: t('profiles.cv.openShoot'),
          onPress: () => navigation.navigate('Shoot', { shootId }),
        },
        {
          icon: entry.is_hidden ? 'eye-outline' : 'eye-off-outline',
          label: t(entry.is_hidden ? 'profiles.cv.show' : 'profiles.cv.hide'),
          onPress: () => toggleCvEntry(entry),
        },
      ]}
    />
  );
}

function ProjectMenu({ project, onClose }: { project: ManualProjectDetail; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteProject = useDeleteProject();
  return (
    <MenuSheet
      title={project.title}
      onClose={onClose}
      items={[
        {
          icon: 'create-outline',
          label: t('profiles.project.edit'),
          onPress: () => navigation.navigate('ProjectEditor', { projectId: project.id }),
        },
        {
          icon: 'trash-outline',
          label: t('profiles.project.delete'),
          isDestructive: true,
          onPress: () => deleteProject(project),
        },
      ]}
    />
  );
}
