import type { ReactNode } from 'react';

import { Card, Icon, OptionRow, Row } from '@app/components';
import type { ColumnQuestion } from '@data/spreadsheet/import/fieldColumns';

interface QuestionCardProps {
  question: ColumnQuestion;
  notationId: string | undefined;
  onAnswer: (notationId: string) => void;
}

export function QuestionCard({
  question,
  notationId,
  onAnswer,
}: QuestionCardProps): ReactNode {
  const isAnswered = notationId !== undefined;
  return (
    <Card>
      <Row
        title={`What does ${question.example} mean?`}
        subtitle={`Your answer applies to all of “${question.column.label}”`}
        leading={
          <Icon
            name={isAnswered ? 'check-circle' : 'help-circle'}
            color={isAnswered ? 'success' : 'warning'}
          />
        }
      />
      {question.options.map(option => (
        <OptionRow
          key={option.notationId}
          title={option.label}
          titleColor={isAnswered ? 'text' : 'accent'}
          isSelected={option.notationId === notationId}
          onPress={() => onAnswer(option.notationId)}
        />
      ))}
    </Card>
  );
}
