import { reason } from './reason';

export const transcriptReasons = {
  invalid_date: reason(
    400,
    'Enter a real date as year, month and day, such as 2027-04-01.',
    '実在する日付を「2027-04-01」のように西暦の年月日で入力してください。',
  ),
  date_range_reversed: reason(
    400,
    'The last day cannot be before the first day.',
    '終了日には開始日以降の日付を入力してください。',
  ),
};
