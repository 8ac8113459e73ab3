import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Bar, BarPiece } from '../../services/drawing';
import { BarDiagram } from '../drawing';
import { createAddDoorAction } from '../projects/createAddDoorAction';
import { EmptyState } from '../ui';

interface NoDoorsStateProps {
  projectId: string;
  title: string;
  message: string;
}

const ILLUSTRATION_WIDTH = 270;

function createExamplePiece(lengthMm: number, doorIndex: number): BarPiece {
  const doorLabel = `D${doorIndex + 1}`;
  return {
    doorId: doorLabel,
    doorLabel,
    doorIndex,
    partName: '',
    lengthMm,
    startAngle: 45,
    endAngle: 45,
  };
}

const EXAMPLE_BAR: Bar = {
  stockLengthMm: 6000,
  kerfMm: 5,
  pieces: [createExamplePiece(2000, 0), createExamplePiece(2000, 0), createExamplePiece(1200, 1)],
};

export function NoDoorsState({ projectId, title, message }: NoDoorsStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<BarDiagram bar={EXAMPLE_BAR} width={ILLUSTRATION_WIDTH} />}
      title={title}
      message={message}
      action={createAddDoorAction(projectId, t)}
    />
  );
}
