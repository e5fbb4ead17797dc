import hashlib
from io import BytesIO

from PIL import Image


def build_image(color="teal", size=(64, 48), image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new("RGB", size, color).save(output, image_format, **save_options)
    return output.getvalue()


def build_upload_options(subject_id, content=None, content_type="image/jpeg", **form_fields):
    content = build_image() if content is None else content
    form = {
        "subjectId": str(subject_id),
        "sha256": hashlib.sha256(content).hexdigest(),
        "takenAt": "2026-01-08T05:30:00+07:00",
    }
    files = {"file": ("ao1.jpg", content, content_type)}
    return {"data": form | form_fields, "files": files}


def upload_photo(account, subject_id, content=None, **options):
    return account.post("/photos", **build_upload_options(subject_id, content, **options))
