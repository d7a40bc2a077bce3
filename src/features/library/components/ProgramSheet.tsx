import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import LinkSquare02Icon from '@hugeicons/core-free-icons/LinkSquare02Icon';
import UserGroupIcon from '@hugeicons/core-free-icons/UserGroupIcon';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { Program } from '@/domain/library';
import { isWebUrl } from '@/domain/webUrl';
import { useOpenWebUrl } from '@/hooks/useOpenWebUrl';
import { useToday } from '@/stores/clockStore';

import { useLibraryText } from '../hooks/useLibraryText';
import { FactList } from './FactList';

interface ProgramSheetProps {
  program: Program;
  isVisible: boolean;
  onClose: () => void;
}

export function ProgramSheet({ program, isVisible, onClose }: ProgramSheetProps): ReactElement {
  const { t, localize, formatAudience, formatDateRange } = useLibraryText();
  const today = useToday();
  const openWebUrl = useOpenWebUrl();
  const { signUpUrl } = program;

  return (
    <Sheet isVisible={isVisible} title={localize(program.title)} onClose={onClose}>
      <FactList
        facts={[
          {
            glyph: Calendar03Icon,
            label: t('facts.dates'),
            value: formatDateRange(program, today),
          },
          { glyph: Clock01Icon, label: t('facts.schedule'), value: program.schedule },
          {
            glyph: UserGroupIcon,
            label: t('facts.audience'),
            value: formatAudience(program.audience),
          },
        ]}
      />
      {program.startDate !== program.endDate && !program.schedule && (
        <AppText variant="caption" color="textMuted">
          {t('period.scheduleNotice')}
        </AppText>
      )}
      {isWebUrl(signUpUrl) && (
        <Button
          role="link"
          icon={LinkSquare02Icon}
          label={t('programs.signUp')}
          onPress={() => openWebUrl(signUpUrl)}
        />
      )}
    </Sheet>
  );
}
