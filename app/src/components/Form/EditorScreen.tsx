import type { ReactElement, ReactNode } from 'react';
import { commonTexts } from '../../texts/common';
import { editorTexts } from '../../texts/setup';
import { Button } from '../Button/Button';
import { Header } from '../Layout/Header';
import { Row } from '../Layout/Row';
import { Screen } from '../Layout/Screen';

interface EditorScreenProps {
  title: string;
  subtitle?: string;
  onSave: () => void;
  /** Saves, and empties the form for the next record. */
  onAddAnother?: () => void;
  children: ReactNode;
}

export const EditorScreen = ({
  title,
  subtitle,
  onSave,
  onAddAnother,
  children,
}: EditorScreenProps): ReactElement => (
  <Screen
    scroll
    header={<Header title={title} subtitle={subtitle} />}
    footer={
      <Row>
        {onAddAnother && (
          <Button
            variant="outline"
            className="shrink grow"
            label={editorTexts.addAnother}
            onPress={() => onAddAnother()}
          />
        )}
        <Button
          className="grow"
          label={commonTexts.save}
          onPress={() => onSave()}
        />
      </Row>
    }
  >
    {children}
  </Screen>
);
