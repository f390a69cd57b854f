import type { Membership } from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, OptionSheet } from './ui';

interface SpaceSwitcherProps {
  memberships: Membership[];
  spaceId: string;
  onChange: (spaceId: string) => void;
}

/** A header button; absent when there is only one space to choose. */
export function SpaceSwitcher({ memberships, spaceId, onChange }: SpaceSwitcherProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (memberships.length < 2) return null;

  return (
    <>
      <IconButton
        icon="swap-horizontal"
        label={t('switchSpace')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('switchSpace')}
          options={memberships.map((membership) => ({
            value: membership.spaceId,
            label: membership.spaceName,
          }))}
          value={spaceId}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
