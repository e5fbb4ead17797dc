export default {
  flags: {
    title: 'Cảnh báo',
    kind: 'Loại cảnh báo',
    explanation: 'Số liệu nên xem kỹ. Cảnh báo không chặn ghi chép hay đổi kết quả xác minh.',
    emptyTitle: 'Không có cảnh báo nào',
    noMatchTitle: 'Không có cảnh báo loại này',
    emptyMessage: 'Ghi chép đã niêm phong có số liệu bất thường sẽ hiện ở đây.',
    kinds: {
      pond_yield: {
        name: 'Năng suất',
        title: 'Năng suất %{value} kg/ha',
        message: '%{label} vượt ngưỡng %{threshold} kg/ha trong 12 tháng.',
      },
      processing_yield: {
        name: 'Tỷ lệ thành phẩm',
        title: 'Tỷ lệ thành phẩm %{value}%',
        message: '%{label} vượt ngưỡng %{threshold}% so với nguyên liệu.',
      },
      trip_temperature: {
        name: 'Nhiệt độ',
        title: 'Vận chuyển ở %{value} °C',
        message: 'Lô %{label} được chở ở nhiệt độ vượt ngưỡng %{threshold} °C.',
      },
      shortfall: {
        name: 'Hao hụt',
        title: 'Hao hụt %{value}%',
        message: 'Lô %{label} hao hụt vượt ngưỡng %{threshold}% khi bàn giao.',
      },
      test_result_reversed: {
        name: 'Xét nghiệm',
        title: 'Sửa “Không đạt” thành “Đạt”',
        message: 'Trại giống đã đính chính kết quả xét nghiệm của lô %{label}.',
      },
    },
  },
  forward: {
    sections: {
      product_lot: 'Lô thành phẩm',
      buyer_lot: 'Lô thu mua',
      harvest_lot: 'Lô thu hoạch',
      farm_cycle: 'Đợt thả giống',
    },
    holder: 'Tại %{name}',
    inStock: 'Còn tồn %{weight}',
    dispatchedTo: 'Đã xuất cho',
    memberScope: 'Chỉ hiện ghi chép của cơ sở bạn và các sản phẩm đã phát hành.',
    emptyTitle: 'Chưa có lô nào từ nguồn này',
    emptyMessage: 'Các lô và thành phẩm sẽ hiện ở đây khi được niêm phong.',
    noDispatches: 'Chưa ghi lần xuất hàng nào',
  },
  totals: {
    productCount: 'Lô thành phẩm',
    lotCount: 'Lô nguyên liệu',
    cycleCount: 'Đợt thả giống',
    facilityCount: 'Cơ sở liên quan',
    stockKg: 'Còn tồn kho',
    dispatchedKg: 'Đã xuất hàng',
  },
  recall: {
    title: 'Ra lệnh thu hồi?',
    message:
      'Lô này và mọi lô làm từ nó sẽ không được chuyển đi hay sử dụng. Bên giữ hàng và khách hàng sẽ thấy lý do bạn ghi.',
    preview: 'Phạm vi thu hồi',
    previewFailed: 'Chưa tải được phạm vi thu hồi.',
    confirm: 'Ra lệnh thu hồi',
    done: 'Đã ra lệnh thu hồi',
  },
  recalls: {
    title: 'Lệnh thu hồi',
    active: { name: 'Đang hiệu lực', emptyTitle: 'Không có lệnh thu hồi nào' },
    lifted: { name: 'Đã gỡ', emptyTitle: 'Chưa có lệnh nào được gỡ' },
    inspectorHint: 'Để ra lệnh thu hồi, hãy mở một lô trong mục Ghi chép rồi chọn Thu hồi.',
    memberHint: 'Lệnh thu hồi liên quan đến ghi chép hoặc hàng của cơ sở sẽ hiện ở đây.',
    viewAffected: 'Lô liên quan',
    liftedOn: 'Đã gỡ ngày %{date}.',
  },
  lift: {
    label: 'Gỡ lệnh',
    title: 'Gỡ lệnh thu hồi này?',
    message:
      'Hàng sẽ được lưu thông lại và khách hàng không còn thấy cảnh báo, trừ khi vẫn thuộc một lệnh thu hồi khác.',
    confirm: 'Gỡ lệnh thu hồi',
    done: 'Đã gỡ lệnh thu hồi',
  },
  dispatch: {
    title: 'Ghi xuất hàng',
    notice:
      'Chỉ nhà máy và cán bộ kiểm tra xem được các lần xuất hàng. Khi thu hồi, bạn sẽ biết cần báo cho bên mua nào.',
    confirm: 'Niêm phong phiếu xuất',
    done: 'Đã ghi xuất hàng',
  },
  export: {
    format: 'Định dạng tệp',
    formats: {
      xlsx: {
        title: 'Bảng tính (XLSX)',
        description: 'Mỗi sự kiện một dòng, từ trại giống đến đóng gói',
      },
      epcis: {
        title: 'GS1 EPCIS 2.0',
        description: 'JSON-LD cho hệ thống truy xuất của nhà nhập khẩu',
      },
    },
    privacyTitle: 'Chỉ gồm thông tin công khai.',
    privacyMessage:
      'Tệp không có tên nhân viên, biển số, ghi chú nội bộ, các lần xuất hàng hay vị trí chính xác của vuông.',
    disclaimer:
      'Tệp xuất là bản sao các ghi chép đã niêm phong, không phải giấy chứng nhận hay bằng chứng tuân thủ pháp luật.',
    share: 'Chia sẻ tệp',
  },
  balance: {
    title: 'Cân đối sản lượng',
    period: 'Kỳ báo cáo',
    presets: {
      last30Days: '30 ngày',
      thisMonth: 'Tháng này',
      lastMonth: 'Tháng trước',
      last12Months: '12 tháng',
      custom: 'Chọn ngày',
    },
    apply: 'Xem kỳ này',
    materials: { seed: 'Tôm giống', raw_shrimp: 'Tôm nguyên liệu', product: 'Thành phẩm' },
    terms: {
      opening: 'Tồn đầu kỳ',
      received: 'Nhận vào',
      produced: 'Sản xuất',
      used: 'Sử dụng',
      sent: 'Giao đi',
      lost: 'Hao hụt',
      closing: 'Tồn cuối kỳ',
    },
    empty: 'Không có tồn kho hay nhập xuất trong kỳ này.',
    equation: 'Tồn đầu + nhận vào + sản xuất − sử dụng − giao đi − hao hụt = tồn cuối.',
    explanation:
      'Hao hụt gồm phần thiếu khi bàn giao, phần mất khi phân loại, chế biến và giống đã hủy. Bàn giao chỉ được tính khi đã nhận. Nếu tôm thực tế nhiều hơn tồn cuối kỳ, phần dư chưa có ghi chép nguồn gốc.',
    share: 'Chia sẻ bảng tính',
  },
  audit: {
    title: 'Đối soát sổ cái',
    open: 'Xem đối soát',
    homeWarning: { other: 'Lần đối soát sổ cái gần nhất phát hiện %{count} sai lệch.' },
    latest: 'Lần đối soát gần nhất',
    passed: 'Dữ liệu còn nguyên vẹn',
    failed: { other: 'Phát hiện %{count} sai lệch' },
    counts: {
      eventCount: 'Sự kiện đã kiểm',
      recordCount: 'Ghi chép đã kiểm',
      photoCount: 'Ảnh đã kiểm',
    },
    failures: 'Các sai lệch',
    firstFailures: { other: '%{count} sai lệch đầu tiên' },
    reasons: {
      record_altered: 'Ghi chép đang lưu khác với bản niêm phong.',
      link_broken: 'Sự kiện này không nối với sự kiện liền trước.',
      photo_altered: 'Một tệp ảnh bị thay sau khi niêm phong.',
      photo_missing: 'Một tệp ảnh đã niêm phong bị mất.',
    },
    noRunTitle: 'Chưa đối soát lần nào.',
    noRunMessage: 'Mỗi ngày, máy chủ kiểm tra lại mọi sự kiện, liên kết, ghi chép và ảnh.',
    repeatTitle: 'Tự kiểm chứng',
    repeatMessage:
      'Tải sổ cái rồi gửi kèm một mốc đã chia sẻ trước đó cho người bạn tin cậy. Họ có thể kiểm chứng mọi mã băm và liên kết mà không cần máy chủ này. Tệp có dữ liệu kinh doanh không công khai.',
    download: 'Tải sổ cái',
  },
  checkpoint: {
    title: 'Mốc đối chiếu trên điện thoại',
    explanation:
      'Điện thoại giữ dấu niêm phong mới nhất của sổ cái và chỉ đổi mốc khi máy chủ vẫn còn mốc cũ. Thỉnh thoảng hãy chia sẻ để lưu thêm một bản ở nơi khác.',
    comparing: 'Đang đối chiếu với máy chủ…',
    matches: 'Máy chủ khớp với mốc này.',
    notCompared: 'Chưa đối chiếu được với máy chủ.',
    conflictTitle: 'Máy chủ không khớp với mốc lưu trên điện thoại này.',
    conflicts: {
      differs:
        'Sự kiện này nay có mã băm khác, tức là sổ cái đã bị viết lại. Hãy chia sẻ mốc làm bằng chứng và liên hệ đơn vị vận hành.',
      missing:
        'Sự kiện này không còn trong sổ cái. Hãy chia sẻ mốc làm bằng chứng và liên hệ đơn vị vận hành.',
    },
    shareMessage: 'Mốc đối chiếu sổ cái Gốc Tôm, lưu ngày %{time}',
    replace: {
      label: 'Lấy mốc mới',
      title: 'Thay mốc đối chiếu?',
      message:
        'Mốc cũ là bằng chứng của bạn và sẽ bị xóa khỏi điện thoại. Hãy chia sẻ mốc trước, và chỉ tiếp tục khi đơn vị vận hành đã giải trình.',
      confirm: 'Thay mốc',
    },
  },
};
