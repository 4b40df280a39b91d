import { DateField } from '@/components/DateField';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import { MAX_DAYS_AHEAD, nextSittings } from '@/domain/plan/examDates';
import { dateOfDayNumber } from '@/domain/scheduling/studyDays';
import { useToday } from '@/features/plan/hooks/useToday';
import { useSettings } from '@/features/settings/hooks/useSettings';
import { strings } from '@/strings';

import { SittingChoice } from './SittingChoice';

const { plan: text, when } = strings;

export function ExamDatePanel() {
  const [{ examDate }, change] = useSettings();
  const today = useToday();
  const first = dateOfDayNumber(today);
  const hasPassed = examDate !== null && examDate < first;
  const isOther = examDate !== null && !hasPassed && !nextSittings(today).includes(examDate);
  return (
    <Panel>
      <Row
        label={hasPassed ? text.passed(when.isoDate(examDate)) : text.exam}
        detail={hasPassed ? text.passedDetail : text.examDetail}
      />
      <SittingChoice />
      <DateField
        label={text.otherDate}
        value={isOther ? examDate : null}
        first={first}
        last={dateOfDayNumber(today + MAX_DAYS_AHEAD)}
        onChange={(date) => change({ examDate: date })}
      />
    </Panel>
  );
}
