import { useEffect } from 'react';
import type { DateInputProps, DatePicker } from '../../src/services/datePicker';
import type { DocumentPicker } from '../../src/services/documentPicker';
import { type ImagePicker, limitSelection } from '../../src/services/imagePicker';
import type { Device } from './device';

export function createFakeImagePicker(device: Device): ImagePicker {
  return { pickImages: async count => limitSelection(device.getState().pickedImageUris, count) };
}

export function createFakeDocumentPicker(device: Device): DocumentPicker {
  return { pickDocument: async () => device.getState().pickedDocument };
}

export function createFakeDatePicker(device: Device): DatePicker {
  function DateInput({ onChange, onDismiss }: DateInputProps) {
    useEffect(() => {
      const { pickedDate } = device.getState();
      return pickedDate === null ? onDismiss() : onChange(pickedDate);
    }, [onChange, onDismiss]);
    return null;
  }
  return { presentation: 'dialog', DateInput };
}
