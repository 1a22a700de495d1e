import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PastedLinkSheet } from '@/components/invites/pasted-link-sheet';
import { Button } from '@/components/ui/button';

export function JoinByLinkButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="link-outline"
        label={t('invites.paste.title')}
        onPress={() => setIsOpen(true)}
        className="mt-4"
      />
      {isOpen && <PastedLinkSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
