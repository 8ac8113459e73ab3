export const calibration = {
  title: 'Hiệu chỉnh theo cửa mẫu',
  pickModel: 'Chọn mẫu của một bộ cửa xưởng đã làm, hoặc có trong bảng của nhà cung cấp.',
  noModels: { title: 'Hệ này chưa có mẫu cửa', message: 'Hiệu chỉnh cần một mẫu cửa để đo.' },
  nothingToMeasure: {
    title: 'Mẫu này không có gì để đo',
    message: 'Số trừ của mẫu này được nhập thẳng trong phần chi tiết hệ.',
  },
  openSystem: 'Mở hệ',
  size: {
    title: 'Kích thước phủ bì của cửa mẫu',
    width: 'Rộng (mm)',
    height: 'Cao (mm)',
  },
  measurements: {
    requiredTitle: 'Số đo cần có',
    optionalTitle: 'Số đo để đối chiếu',
    longPointHint: 'Đo đến đầu nhọn của góc cắt.',
    adjustHint: 'Ô để trống sẽ giữ số trừ hiện tại.',
    weldHint: 'Rộng và cao của cánh, khung là kích thước sau khi hàn.',
    current: 'Hiện tính ra {{lengthMm}}',
    omit: 'Không có',
    omitLabel: 'Hệ không có {{name}}',
    restore: 'Có dùng',
    restoreLabel: 'Hệ có {{name}}',
    omitted: 'Sẽ bỏ khỏi mọi mẫu của hệ',
  },
  errors: {
    impossible:
      '{{name}} không thể là {{length}} mm. Với cửa này phải từ {{minMm}} đến {{maxMm}} mm.',
    required: 'Cần số đo này',
    notReproducible:
      'Công thức của mẫu đã được sửa nên không ra được số đo này. Hãy sửa trong phần Sửa mẫu cửa.',
    sampleFailed: 'Chưa tính được cửa mẫu',
  },
  review: {
    open: 'Xem bảng cắt',
    title: 'Bảng cắt của cửa mẫu',
    changes: 'Số trừ thay đổi',
    noChanges: 'Cửa mẫu khớp với số trừ hiện tại. Không có gì thay đổi.',
    oldValue: 'trước là {{value}}',
    omittedParts: 'Bỏ khỏi mọi mẫu của hệ: {{names}}',
    readyModels: 'Mẫu dùng được sau khi lưu',
    adjustedModels_one:
      '{{count}} mẫu sẽ đổi kích thước cắt. Cửa đã nhập giữ số cũ đến khi Tính lại.',
    adjustedModels_other:
      '{{count}} mẫu sẽ đổi kích thước cắt. Cửa đã nhập giữ số cũ đến khi Tính lại.',
    save: 'Lưu số trừ',
    saved: 'Đã lưu số trừ của {{name}}',
  },
};
