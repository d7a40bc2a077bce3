"""The catalog's closed vocabularies. The app translates each value."""

from enum import StrEnum


class Region(StrEnum):
    SEOUL = "seoul"
    BUSAN = "busan"
    DAEGU = "daegu"
    INCHEON = "incheon"
    GWANGJU = "gwangju"
    DAEJEON = "daejeon"
    ULSAN = "ulsan"
    SEJONG = "sejong"
    GYEONGGI = "gyeonggi"
    GANGWON = "gangwon"
    CHUNGBUK = "chungbuk"
    CHUNGNAM = "chungnam"
    JEONBUK = "jeonbuk"
    JEONNAM = "jeonnam"
    GYEONGBUK = "gyeongbuk"
    GYEONGNAM = "gyeongnam"
    JEJU = "jeju"


class KindTag(StrEnum):
    MUSIC = "music"
    ART = "art"
    PICTURE_BOOK = "pictureBook"
    CHILDREN = "children"
    SEASIDE = "seaside"
    FOREST = "forest"
    HANOK = "hanok"
    LITERATURE = "literature"
    SCIENCE = "science"
    LANDMARK = "landmark"
    NEIGHBORHOOD = "neighborhood"


class Amenity(StrEnum):
    CHILDREN_ROOM = "childrenRoom"
    NURSING_ROOM = "nursingRoom"
    CAFE = "cafe"
    RESTAURANT = "restaurant"
    WIFI = "wifi"
    WHEELCHAIR_ACCESS = "wheelchairAccess"
    ELEVATOR = "elevator"
    ACCESSIBLE_RESTROOM = "accessibleRestroom"
    EXHIBITION_SPACE = "exhibitionSpace"
    PERFORMANCE_HALL = "performanceHall"
    MUSIC_LISTENING = "musicListening"
    MEDIA_ROOM = "mediaRoom"
    MAKER_SPACE = "makerSpace"
    STUDY_ROOM = "studyRoom"
    GARDEN = "garden"
    TERRACE = "terrace"
    LOCKERS = "lockers"


class HolidayKind(StrEnum):
    NEW_YEAR = "newYear"
    SEOLLAL = "seollal"
    INDEPENDENCE_MOVEMENT = "independenceMovement"
    LABOR = "labor"
    CHILDREN = "children"
    BUDDHA = "buddha"
    MEMORIAL = "memorial"
    CONSTITUTION = "constitution"
    LIBERATION = "liberation"
    CHUSEOK = "chuseok"
    FOUNDATION = "foundation"
    HANGUL = "hangul"
    CHRISTMAS = "christmas"
    ELECTION = "election"
    TEMPORARY = "temporary"


class HoursSource(StrEnum):
    NATIONAL_STANDARD_DATA = "nationalStandardData"
    DATA4LIBRARY = "data4library"
    SEOUL_OPEN_DATA = "seoulOpenData"
    TOUR_API = "tourApi"
    LIBRARY_WEBSITE = "libraryWebsite"
    LOCAL_GOVERNMENT = "localGovernment"
    WEB_REPORT = "webReport"


class Audience(StrEnum):
    ALL = "all"
    INFANT = "infant"
    CHILD = "child"
    TEEN = "teen"
    ADULT = "adult"
    FAMILY = "family"
    SENIOR = "senior"
    UNSPECIFIED = "unspecified"


class Language(StrEnum):
    KO = "ko"
    EN = "en"
    JA = "ja"
    ZH = "zh"
