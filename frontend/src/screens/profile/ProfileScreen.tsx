import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Avatar } from '../../components/basics/Avatar';
import { Button } from '../../components/basics/Button';
import { Icon } from '../../components/basics/Icon';
import { IconTile } from '../../components/basics/IconTile';
import { RowCard } from '../../components/layouts/Card';
import { Screen } from '../../components/layouts/Screen';
import { ScrollContent } from '../../components/layouts/ScrollContent';
import { ListRow } from '../../components/lists/ListRow';
import { SyncBadge } from '../../components/states/SyncBadge';
import { useSession } from '../../contexts/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useSignOut } from '../../hooks/useSignOut';
import { LanguageChoice } from './LanguageChoice';
import { ThemeChoice } from './ThemeChoice';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, company, publicUrl } = useSession();
  const signOut = useSignOut();
  const openAccountPage = useAction(() => Linking.openURL(`${publicUrl}/account`));
  return (
    <Screen title={t('sections.profile')} isNarrow accessory={<SyncBadge />}>
      <ScrollContent>
        <RowCard>
          <ListRow leading={<Avatar name={user.name} />} title={user.name} subtitle={user.email} />
          <ListRow leading={<IconTile icon="domain" />} title={company.name} subtitle={t(`crew.roles.${user.role}`)} />
          <ListRow
            role="link"
            leading={<IconTile icon="key-outline" />}
            title={t('profile.account')}
            subtitle={t('profile.accountHint')}
            trailing={<Icon name="open-in-new" />}
            onPress={openAccountPage.run}
          />
        </RowCard>
        <LanguageChoice />
        <ThemeChoice />
        <Button
          variant="outlined"
          icon="logout"
          label={t('auth.signOut')}
          isLoading={signOut.isPending}
          onPress={signOut.run}
        />
      </ScrollContent>
    </Screen>
  );
}
