import { formatDate } from '@runclub/domain/date-format';
import { PLAN_LABELS } from '@runclub/domain/membership';
import type { PlanAnswer } from '@runclub/domain/roster/entries';
import { DATE_ORDERS } from '@runclub/domain/roster/roster';
import { formatCount } from '@runclub/domain/text';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { CheckboxRow } from '../../ui/checkbox';
import { Chips } from '../../ui/chips';
import { Column } from '../../ui/layout';
import { listOptions, type SelectProps } from '../../ui/option';
import { Text } from '../../ui/text';
import { type AnswerProps, findPlanAnswer } from './answers';

const PLAN_OPTIONS = listOptions<PlanAnswer>({ ...PLAN_LABELS, skip: 'Leave out' });

function Question<Value extends string>({
  hint,
  ...selectProps
}: SelectProps<Value> & { hint: string }): ReactNode {
  return (
    <Card>
      <Column>
        <Text variant="row">{selectProps.label}</Text>
        <Text variant="detail" color="muted">
          {hint}
        </Text>
      </Column>
      <Chips {...selectProps} />
    </Card>
  );
}

export function PreviewQuestions({ preview, answers, onChange }: AnswerProps): ReactNode {
  const { sheetNames, planQuestions, dateQuestion, erasedCount } = preview;

  function answerPlan(planName: string, plan: PlanAnswer): void {
    const otherAnswers =
      answers.planAnswers?.filter((answer) => answer.planName !== planName) ?? [];
    onChange({ ...answers, planAnswers: [...otherAnswers, { planName, plan }] });
  }

  return (
    <>
      {sheetNames.length > 1 && (
        <Question
          label="Which sheet holds the members?"
          hint="Import one sheet at a time."
          options={sheetNames.map((name) => ({ value: name, label: name }))}
          value={answers.sheetName ?? preview.sheetName}
          // The other answers were about the previous sheet.
          onChange={(sheetName) => onChange({ sheetName })}
        />
      )}
      {planQuestions.map(({ planName, rowCount }) => (
        <Question
          key={planName}
          label={planName ? `Which plan is “${planName}”?` : 'Which plan for rows that name none?'}
          hint={formatCount(rowCount, 'row')}
          options={PLAN_OPTIONS}
          value={findPlanAnswer(answers, planName)}
          onChange={(plan) => answerPlan(planName, plan)}
        />
      ))}
      {dateQuestion && (
        <Question
          label={`Which date is ${dateQuestion.text}?`}
          hint="The file doesn’t show whether the day or the month comes first."
          options={DATE_ORDERS.flatMap((order) => {
            const date = dateQuestion.readings[order];
            return date ? { value: order, label: formatDate(date) } : [];
          })}
          value={answers.dateOrder ?? null}
          onChange={(dateOrder) => onChange({ ...answers, dateOrder })}
        />
      )}
      {erasedCount > 0 && (
        <Card>
          <CheckboxRow
            label={`Add back ${formatCount(erasedCount, 'person', 'people')} whose account was deleted`}
            isChecked={answers.includeErased === true}
            onChange={(includeErased) => onChange({ ...answers, includeErased })}
          />
        </Card>
      )}
    </>
  );
}
