export default {
  title: 'In tem',
  language: 'Ngôn ngữ trên tem',
  paper: 'Khổ giấy',
  formats: {
    sheet: { title: 'Tờ A4', description: '36 tem. In ở tỷ lệ 100%' },
    single: { title: 'Tem rời', description: '50 × 30 mm, cho máy in tem' },
  },
  share: 'Chia sẻ hoặc in PDF',
  unreleasedTitle: 'Lô chưa phát hành.',
  unreleasedMessage: 'Bạn có thể in trước, nhưng khách chỉ tra được mã sau khi lô được phát hành.',
  noCodeTitle: 'Chưa có mã truy xuất',
  noCodeMessage: 'Lô thành phẩm được cấp mã khi niêm phong.',
  print: { caption: 'Truy xuất Gốc Tôm', packedOn: 'Đóng gói', expiresOn: 'HSD' },
};
