from crewlight.core.errors import ApiError
from crewlight.core.i18n import LocalizedText


class FileTooLargeError(ApiError):
    status_code = 413
    code = "file_too_large"
    message = LocalizedText(
        en="This file is too large. The limit is {max_megabytes} MB.",
        fr="Ce fichier est trop volumineux. La limite est de {max_megabytes} Mo.",
    )


class EmptyFileError(ApiError):
    code = "file_empty"
    message = LocalizedText(en="This file is empty.", fr="Ce fichier est vide.")


class DamagedFileError(ApiError):
    code = "file_damaged"
    message = LocalizedText(
        en="This file is incomplete or damaged. Export or download it again.",
        fr="Ce fichier est incomplet ou endommagé. Exportez-le ou téléchargez-le à nouveau.",
    )


class UnsupportedFileTypeError(ApiError):
    status_code = 415
    code = "file_type_unsupported"
    message = LocalizedText(
        en="This file isn't a PDF, JPEG, PNG or HEIC.",
        fr="Ce fichier n’est pas un PDF, JPEG, PNG ou HEIC.",
    )


class UnsupportedImageTypeError(ApiError):
    status_code = 415
    code = "image_type_unsupported"
    message = LocalizedText(
        en="This file isn't a JPEG, PNG or HEIC picture.",
        fr="Ce fichier n’est pas une image JPEG, PNG ou HEIC.",
    )


class TooManyPixelsError(ApiError):
    code = "image_too_large"
    message = LocalizedText(
        en="This picture is too large. The limit is {max_megapixels} megapixels.",
        fr="Cette image est trop grande. La limite est de {max_megapixels} mégapixels.",
    )


class UploadQuotaError(ApiError):
    status_code = 429
    code = "upload_quota_exceeded"
    message = LocalizedText(
        en="You've reached the limit of {max_gigabytes} GB of uploads a day.",
        fr="Vous avez atteint la limite de {max_gigabytes} Go d’envois par jour.",
    )


class UploadNotFoundError(ApiError):
    code = "upload_not_found"
    message = LocalizedText(
        en="This file is no longer available. Choose it again.",
        fr="Ce fichier n’est plus disponible. Choisissez-le à nouveau.",
    )


class FileStoreUnavailableError(ApiError):
    status_code = 503
    code = "file_store_unavailable"
    message = LocalizedText(
        en="File storage is unavailable right now. Try again in a few minutes.",
        fr="Le stockage des fichiers est indisponible. Réessayez dans quelques minutes.",
    )
