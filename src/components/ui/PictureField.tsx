import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { useImageUpload, useUploadedImage } from '../../hooks/useImages';
import { Button } from './Button';
import { Card } from './Card';
import { FieldMessage } from './FieldFrame';
import { Section } from './Section';
import { Column, Row } from './Stack';
import { radius } from './theme';

interface PictureFieldProps {
  title: string;
  hint: string;
  imageUri: string | null;
  onChange: (imageUri: string | null) => void;
}

/** An optional gallery picture, which is uploaded as soon as it is chosen. */
export function PictureField({ title, hint, imageUri, onChange }: PictureFieldProps): ReactElement {
  const { t } = useTranslation();
  const dataUri = useUploadedImage(imageUri);
  const uploadImage = useImageUpload();

  async function choosePicture(): Promise<void> {
    const uploadedUri = await uploadImage();
    if (uploadedUri !== null) onChange(uploadedUri);
  }

  return (
    <Section title={title}>
      {imageUri === null ? (
        <Column gap="none">
          <Button
            variant="secondary"
            icon={ImagePlus}
            label={t('common.picture.choose')}
            onPress={choosePicture}
          />
          <FieldMessage hint={hint} />
        </Column>
      ) : (
        <Card>
          {dataUri !== null && (
            <Image
              source={{ uri: dataUri }}
              alt={title}
              resizeMode="contain"
              style={styles.picture}
            />
          )}
          <Row>
            <Button
              variant="text"
              icon={ImagePlus}
              label={t('common.picture.replace')}
              onPress={choosePicture}
              style={styles.action}
            />
            <Button
              variant="dangerText"
              icon={Trash}
              label={t('common.picture.remove')}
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
