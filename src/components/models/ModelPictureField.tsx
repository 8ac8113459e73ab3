import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { useImageUpload, useUploadedImage } from '../../hooks/useImages';
import { Button, Card, FieldMessage, Column, radius, Row, Section } from '../ui';

interface ModelPictureFieldProps {
  imageUri: string | null;
  onChange: (imageUri: string | null) => void;
}

export function ModelPictureField({ imageUri, onChange }: ModelPictureFieldProps): ReactElement {
  const { t } = useTranslation();
  const dataUri = useUploadedImage(imageUri);
  const uploadImage = useImageUpload();

  async function choosePicture(): Promise<void> {
    const uploadedUri = await uploadImage();
    if (uploadedUri !== null) onChange(uploadedUri);
  }

  return (
    <Section title={t('models.picture.title')}>
      {imageUri === null ? (
        <Column gap="none">
          <Button
            variant="secondary"
            icon={ImagePlus}
            label={t('models.picture.choose')}
            onPress={choosePicture}
          />
          <FieldMessage hint={t('models.picture.hint')} />
        </Column>
      ) : (
        <Card>
          {dataUri !== null && (
            <Image
              source={{ uri: dataUri }}
              alt={t('models.picture.title')}
              resizeMode="contain"
              style={styles.picture}
            />
          )}
          <Row>
            <Button
              variant="text"
              icon={ImagePlus}
              label={t('models.picture.replace')}
              onPress={choosePicture}
              style={styles.action}
            />
            <Button
              variant="dangerText"
              icon={Trash}
              label={t('models.picture.remove')}
              onPress={() => onChange(null)}
              style={styles.action}
            />
          </Row>
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  picture: { height: 180, borderRadius: radius.input },
  action: { flex: 1 },
});
