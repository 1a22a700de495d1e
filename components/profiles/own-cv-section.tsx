import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CvItemMenu } from '@/components/profiles/cv-item-menu';
import { CvList } from '@/components/profiles/cv-list';
import { CvRow } from '@/components/profiles/cv-row';
import { SectionPrompt } from '@/components/profiles/section-prompt';
import { SectionHeader } from '@/components/ui/section-header';
import type { CvItem } from '@/lib/profiles/cv-items';

export function OwnCvSection({ items }: { items: CvItem[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [menuItem, setMenuItem] = useState<CvItem | null>(null);
  const addProject = () => navigation.navigate('ProjectEditor', {});
  const hasItems = items.length > 0;

  return (
    <View>
      <SectionHeader
        title={t('profiles.cv.title')}
        action={hasItems ? { label: t('profiles.project.add'), onPress: addProject } : undefined}
      />
      {hasItems ? (
        <CvList
          items={items}
          renderItem={(item) => <CvRow item={item} onPress={() => setMenuItem(item)} />}
        />
      ) : (
        <SectionPrompt section="cv" onPress={addProject} />
      )}
      {menuItem && <CvItemMenu item={menuItem} onClose={() => setMenuItem(null)} />}
    </View>
  );
}
