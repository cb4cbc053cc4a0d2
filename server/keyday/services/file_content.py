"""Validates uploads and removes the metadata of images."""

import io
import os
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from keyday.errors import ApiError
from keyday.limits import MAX_IMAGE_PIXELS
from keyday.record_types import PDF, FileType

JPEG_QUALITY = 90
PDF_SIGNATURE = b"%PDF-"
# Application segments that describe only how to decode the pixels.
DECODING_SEGMENT_PREFIXES = (b"JFIF\0", b"ICC_PROFILE\0", b"Adobe")

# A decoded image takes up to 64 MB. Two dedicated threads bound the memory of concurrent uploads.
_executor = ThreadPoolExecutor(2, "images")


def get_content_size(content: BinaryIO) -> int:
    return content.seek(0, os.SEEK_END)


def sanitize_content(file_type: FileType, content: BinaryIO) -> BinaryIO:
    """Returns the content to store, or raises if `content` is not a file of `file_type`."""
    size_bytes = get_content_size(content)
    if size_bytes > file_type.max_bytes:
        raise ApiError("file_too_large", f"{size_bytes=} exceeds max_bytes={file_type.max_bytes}")
    content.seek(0)
    if file_type.media_type == PDF:
        if content.read(len(PDF_SIGNATURE)) != PDF_SIGNATURE:
            raise ApiError("invalid_file", "The file is not a PDF")
        return content
    try:
        return _executor.submit(_sanitize_jpeg, content).result()
    except Image.DecompressionBombError as error:
        raise ApiError("image_too_large", f"The image exceeds {MAX_IMAGE_PIXELS=}") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError("invalid_file", "The file is not a complete JPEG") from error


def _sanitize_jpeg(content: BinaryIO) -> BinaryIO:
    with Image.open(content, formats=["JPEG"]) as image:
        if image.width * image.height > MAX_IMAGE_PIXELS:
            raise Image.DecompressionBombError
        if not _has_metadata(image):
            # The bytes are stored as they are. Decoding at 1/8 scale still reads all of them.
            image.draft(None, (1, 1))
            image.load()
            return content
        ImageOps.exif_transpose(image, in_place=True)
        output = io.BytesIO()
        icc_profile = image.info.get("icc_profile")
        image.info.clear()
        image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)
        return output


def _has_metadata(image: Image.Image) -> bool:
    assert isinstance(image, JpegImageFile)
    return any(not payload.startswith(DECODING_SEGMENT_PREFIXES) for _, payload in image.applist)
