import type { DateInputProps, DatePicker } from '../../src/services/datePicker';
import type { DocumentPicker } from '../../src/services/documentPicker';
import { type ImagePicker, limitSelection } from '../../src/services/imagePicker';

const DATE_INPUT_STYLE = { font: '17px PretendardJP-Regular', padding: 12 };

function chooseFiles(attributes: { accept?: string; multiple?: boolean } = {}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), attributes, { type: 'file' });
  return new Promise(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const browserImagePicker: ImagePicker = {
  async pickImages(maxCount) {
    const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
    return limitSelection(files.map(URL.createObjectURL), maxCount);
  },
};

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await chooseFiles();
    return file ? { uri: URL.createObjectURL(file), name: file.name, byteCount: file.size } : null;
  },
};

function DateInput({ label, value, minDate, maxDate, onChange }: DateInputProps) {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value}
      min={minDate}
      max={maxDate}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={DATE_INPUT_STYLE}
    />
  );
}

export const browserDatePicker: DatePicker = { presentation: 'inline', DateInput };
