import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import type { DatePickerProps } from '../../src/services/datePicker';

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function BrowserDatePicker(props: DatePickerProps): ReactElement | null {
  if (!props.isVisible) {
    return null;
  }
  return (
    <dialog ref={openDialog} className="date-picker" onCancel={() => props.onCancel()}>
      <form action={(form) => props.onConfirm(String(form.get('date')))}>
        <input
          type="date"
          name="date"
          required
          defaultValue={dayjs(props.value).format('YYYY-MM-DD')}
          min={props.minimumDate}
          max={props.maximumDate}
        />
        <button type="submit">{props.confirmLabel}</button>
        <button type="button" onClick={() => props.onCancel()}>
          {props.cancelLabel}
        </button>
      </form>
    </dialog>
  );
}
