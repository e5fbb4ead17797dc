"""The demo facilities. They are invented, and named after places in Cà Mau."""

from typing import NamedTuple


class DemoFacility(NamedTuple):
    code: str
    name: str
    district: str
    lat: float
    lng: float
    login: str | None = None

    @property
    def email(self) -> str:
        return f"{self.login or self.code.lower()}@example.com"


AGENCY_NAME = "Tổ kiểm tra thủy sản Mũi Cà Mau"
INSPECTOR_EMAIL = "inspector@example.com"

HATCHERIES = [
    DemoFacility("NCAN01", "Trại giống Năm Căn", "Năm Căn", 8.7712, 105.0043, "hatchery"),
    DemoFacility("TTHUAN", "Trại giống Tân Thuận", "Đầm Dơi", 9.0105, 105.3521),
]

CERTIFIED_FARMS = [
    DemoFacility("RGOC01", "Vuông tôm rừng Rạch Gốc", "Ngọc Hiển", 8.6284, 105.0037, "farm"),
    DemoFacility("TANAN1", "Vuông tôm Tân Ân", "Ngọc Hiển", 8.6452, 105.0518),
    DemoFacility("VIENAN", "Vuông tôm Viên An", "Ngọc Hiển", 8.6431, 104.8672),
    DemoFacility("NMIEN1", "Vuông tôm Nhưng Miên", "Ngọc Hiển", 8.6553, 104.9341),
    DemoFacility("OTRANG", "Vuông tôm Ông Trang", "Ngọc Hiển", 8.6618, 104.8894),
    DemoFacility("KVANG1", "Vuông tôm Kiến Vàng", "Ngọc Hiển", 8.6377, 104.9812),
    DemoFacility("DKEO01", "Vuông tôm Đường Kéo", "Ngọc Hiển", 8.6815, 105.0426),
    DemoFacility("ODINH1", "Vuông tôm Ông Định", "Ngọc Hiển", 8.7041, 105.0078),
    DemoFacility("CHOTHU", "Vuông tôm Chợ Thủ", "Ngọc Hiển", 8.7226, 105.1183),
    DemoFacility("RTAU01", "Vuông tôm Rạch Tàu", "Ngọc Hiển", 8.6012, 104.7965),
    DemoFacility("BNHAN1", "Vuông tôm Biện Nhạn", "Ngọc Hiển", 8.6139, 104.9127),
    DemoFacility("XEOLA1", "Vuông tôm Xẻo Lá", "Ngọc Hiển", 8.6087, 104.8519),
    DemoFacility("DHAN01", "Vuông tôm Dinh Hạn", "Ngọc Hiển", 8.6663, 105.0794),
    DemoFacility("ONHU01", "Vuông tôm Ông Như", "Ngọc Hiển", 8.6934, 104.9736),
    DemoFacility("BTHANH", "Vuông tôm Bà Thanh", "Ngọc Hiển", 8.7108, 105.0712),
]

UNCERTIFIED_FARMS = [
    DemoFacility("TGIANG", "Vuông tôm Tam Giang", "Năm Căn", 8.8064, 105.1529),
    DemoFacility("HVINH1", "Vuông tôm Hàng Vịnh", "Năm Căn", 8.7931, 105.0587),
    DemoFacility("HTUNG1", "Vuông tôm Hiệp Tùng", "Năm Căn", 8.8275, 105.1014),
    DemoFacility("DATMOI", "Vuông tôm Đất Mới", "Năm Căn", 8.8092, 104.9653),
    DemoFacility("NHUAN1", "Vuông tôm Vàm Đầm", "Đầm Dơi", 8.8613, 105.2286),
    DemoFacility("TTIEN1", "Vuông tôm Tân Tiến", "Đầm Dơi", 8.9347, 105.2931),
    DemoFacility("TTUNG1", "Vuông tôm Thanh Tùng", "Đầm Dơi", 8.8826, 105.1642),
    DemoFacility("TDUYET", "Vuông tôm Tân Duyệt", "Đầm Dơi", 8.9918, 105.1573),
    DemoFacility("RCHEO1", "Vuông tôm Rạch Chèo", "Phú Tân", 8.8341, 104.9028),
    DemoFacility("SLUOI1", "Vuông tôm Sào Lưới", "Phú Tân", 8.8457, 104.8364),
]

COLLECTORS = [
    DemoFacility("CUALON", "Vựa tôm Cửa Lớn", "Năm Căn", 8.8013, 104.9957, "collector"),
    DemoFacility("DCHIM1", "Vựa tôm Đầm Chim", "Đầm Dơi", 8.9582, 105.2214),
]

PLANT = DemoFacility("DATMUI", "Nhà máy thủy sản Đất Mũi", "Cái Nước", 9.1012, 105.0936, "plant")

PENDING_FARM = DemoFacility(
    "KLONG1", "Vuông tôm Khai Long", "Ngọc Hiển", 8.5871, 104.8322, "pending"
)
