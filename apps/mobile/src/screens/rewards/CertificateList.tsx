import { useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Illustration, ListGroup, ListItem, SectionHeader } from '../../components';
import type { Certificate } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectRecords } from '../../store/selectors/records';
import { refreshCertificates } from '../../store/thunks/certificates';
import { useRefreshOnFocus } from '../shared/useRefreshOnFocus';
import { useCertificate } from './useCertificate';

function CertificateItem({ certificate }: { certificate: Certificate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contestName, resultText, shareImage } = useCertificate(certificate);
  const { id: certificateId, childId, year } = certificate;
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <ListItem
          leading={<Illustration name="certificate" size={56} />}
          title={contestName}
          description={resultText}
          trailing={false}
          onPress={() => navigation.navigate('Certificate', { childId, certificateId })}
        />
      </View>
      <IconButton
        variant="neutral"
        icon={Share2}
        accessibilityLabel={t('rewards.certificates.share', { year })}
        onPress={shareImage}
      />
    </View>
  );
}

export function CertificateList({ childId }: { childId: string }): ReactElement {
  const { t } = useTranslation();
  const certificates = useAppSelector((state) => selectRecords(state, 'certificates', childId));
  // The server issues a certificate when it accepts an entry, which may be sent late.
  const entryCount = useAppSelector(
    (state) => selectRecords(state, 'contestEntries', childId).length,
  );
  useRefreshOnFocus(refreshCertificates(), entryCount);
  return (
    <View>
      <SectionHeader title={t('rewards.certificates.title')} className="-mb-2" />
      {certificates.length === 0 && (
        <ListItem
          leading={<Illustration name="contestYearly" size={56} />}
          title={t('rewards.certificates.emptyTitle')}
          description={t('rewards.certificates.emptyDescription')}
        />
      )}
      <ListGroup>
        {[...certificates]
          .sort((a, b) => Date.parse(b.issuedAt) - Date.parse(a.issuedAt))
          .map((certificate) => (
            <CertificateItem key={certificate.id} certificate={certificate} />
          ))}
      </ListGroup>
    </View>
  );
}
