import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {Header} from '@app/components/ui/header';
import {List} from '@app/components/ui/list';
import {Screen} from '@app/components/ui/screen';
import {SectionHeader} from '@app/components/ui/section-header';
import {SettingsRow} from '@app/components/ui/settings-row';
import {Sheet} from '@app/components/ui/sheet';
import {Text} from '@app/components/ui/text';
import {t} from '@app/i18n/i18n';
import type {RootScreenProps} from '@app/navigation/root-routes';
import {SPACING} from '@app/theme/metrics';
import licenses from '@assets/licenses.json';

type LicenseNotice = (typeof licenses.libraries)[number];

export function LicensesScreen({navigation}: RootScreenProps<'Licenses'>) {
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);
  const renderNotice = (notice: LicenseNotice) => (
    <SettingsRow
      key={notice.name}
      title={notice.name}
      description={notice.license}
      onPress={() => setOpenNotice(notice)}
    />
  );
  return (
    <Screen
      layout="list"
      header={
        <Header
          title={t('settings.about.licenses')}
          onBack={navigation.goBack}
        />
      }>
      <List
        data={licenses.libraries}
        keyExtractor={({name}) => name}
        renderItem={({item}) => renderNotice(item)}
        ListHeaderComponent={
          <>
            <SectionHeader size="small" title={t('settings.about.artwork')} />
            {licenses.artwork.map(renderNotice)}
            <SectionHeader size="small" title={t('settings.about.libraries')} />
          </>
        }
        contentContainerStyle={styles.list}
      />
      <Sheet
        isVisible={openNotice !== null}
        title={openNotice?.name ?? ''}
        onClose={() => setOpenNotice(null)}>
        <Text variant="secondary" color="textSecondary">
          {openNotice?.text}
        </Text>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({list: {paddingHorizontal: SPACING.gutter}});
