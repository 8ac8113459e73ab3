export const exporting = {
  title: 'Xuất PDF',
  document: 'Tài liệu',
  kinds: {
    full: {
      reader: 'Cho chủ xưởng',
      contents: 'Bản vẽ, bảng cắt và báo giá',
      omits: 'Không có giá vốn và lãi',
    },
    quote: {
      reader: 'Cho khách hàng',
      contents: 'Hình cửa, giá bán và điều khoản',
      omits: 'Không có giá vốn, lãi, số đo cắt',
    },
    production: {
      reader: 'Cho thợ cắt',
      contents: 'Bản vẽ, bảng cắt và bảng kê kính',
      omits: 'Không có giá tiền',
    },
    orders: {
      reader: 'Cho nhà cung cấp',
      contents: 'Đơn riêng cho nhôm, kính, phụ kiện',
      omits: 'Không có giá tiền và tên khách',
    },
  },
  language: 'Ngôn ngữ của tài liệu',
  create: 'Tạo PDF',
  steps: { layout: 'Đang dàn trang…', pdf: 'Đang tạo tệp PDF…' },
  ready: 'PDF đã sẵn sàng',
  revisionSaved: 'Bản báo giá này đã được lưu, bạn có thể mở và gửi lại sau.',
  logoMissing:
    'Tệp chưa có logo vì máy này chưa tải được logo. Kết nối mạng rồi tạo lại để có logo.',
  print: 'In',
  printFailed: 'Không in được. Bạn vẫn có thể chia sẻ tệp này.',
  shareFailed: 'Không chia sẻ được. Hãy thử lại.',
  shareAgain: 'Gửi lại hoặc in',
  messages: 'Gửi dạng tin nhắn Zalo',
  staleLengths: {
    title: 'Chưa xuất được kích thước cắt',
    message: 'Công thức của {{labels}} đã đổi. Hãy tính lại hoặc giữ kích thước cũ.',
  },
  stalePrices: {
    title: 'Tính lại trước khi xuất?',
    message_one: 'Danh mục đã thay đổi sau khi tính giá {{count}} mục cửa.',
    message_other: 'Danh mục đã thay đổi sau khi tính giá {{count}} mục cửa.',
    recalculate: 'Tính lại trước',
    keep: 'Xuất với giá cũ',
  },
};
